type PressListener = (notificationId: string) => void;

/** Passes notification presses to one listener, and buffers the latest press while there is none. */
export class PressEmitter {
  private listener: PressListener | undefined;
  private bufferedId: string | undefined;

  emitPress(notificationId: string): void {
    if (this.listener) {
      this.listener(notificationId);
    } else {
      this.bufferedId = notificationId;
    }
  }

  readonly subscribe = (listener: PressListener): (() => void) => {
    this.listener = listener;
    if (this.bufferedId !== undefined) {
      listener(this.bufferedId);
      this.bufferedId = undefined;
    }
    return () => {
      this.listener = undefined;
    };
  };
}
