const TRAY_ID = 'notification-tray';

function createElement(tagName: string, ...children: (Node | string)[]): HTMLElement {
  const element = document.createElement(tagName);
  element.append(...children);
  return element;
}

export function clearNotificationTray(): void {
  document.getElementById(TRAY_ID)?.remove();
}

/** Shows a banner above the app, in place of the previous one, until it is pressed or dismissed. */
export function showNotification(title: string, body: string, onPress: () => void): void {
  const openButton = createElement(
    'button',
    createElement('small', 'Sorrel'),
    createElement('strong', title),
    body,
  );
  openButton.addEventListener('click', onPress);
  const dismissButton = createElement('button', '×');
  dismissButton.ariaLabel = 'Dismiss the notification';

  const tray = createElement('div', openButton, dismissButton);
  tray.id = TRAY_ID;
  tray.role = 'alert';
  tray.addEventListener('click', clearNotificationTray);

  clearNotificationTray();
  document.body.append(tray);
}
