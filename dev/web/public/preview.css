@font-face {
  font-family: Literata-Regular;
  src: url('/fonts/Literata-Regular.ttf');
}
@font-face {
  font-family: Literata-SemiBold;
  src: url('/fonts/Literata-SemiBold.ttf');
}
@font-face {
  font-family: Literata-Bold;
  src: url('/fonts/Literata-Bold.ttf');
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url('/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}
#root {
  display: flex;
  overflow: hidden;
}
/* Phones overlay their scroll bars, so these take no width. */
* {
  scrollbar-width: none;
}
/* Phones mark the focused field by its caret and the keyboard. */
:is(input, textarea):not(.controls *) {
  outline: none;
}

.stage {
  display: flex;
  flex: 1;
  gap: 40px;
  align-items: center;
  justify-content: center;
  background: #e2e8f0;
  color: #0f172a;
  font: 15px/1.4 Literata-Regular;
}
.stage iframe {
  width: 390px;
  height: min(844px, 100vh - 40px);
  border: 8px solid #0f172a;
  border-radius: 32px;
}
.controls {
  display: grid;
  gap: 16px;
  width: 260px;
  padding: 20px;
  border-radius: 16px;
  background: #fff;
}
.controls h1 {
  margin: 0;
  font: 18px Literata-Bold;
}
.controls fieldset {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  margin: 0;
  padding: 0;
  border: 0;
}
.controls legend {
  margin-bottom: 6px;
  padding: 0;
  font-family: Literata-SemiBold;
}
.controls button,
.controls select,
.controls input {
  padding: 6px 10px;
  border: 1px solid #76879b;
  border-radius: 8px;
  background: #f7faf8;
  color: inherit;
  font: inherit;
}

.time-picker {
  display: flex;
  gap: 10px;
  align-items: center;
  justify-content: center;
  margin: 16px 0;
  font: 36px Literata-Bold;
}
.time-picker select {
  padding: 10px 16px;
  border: 1px solid;
  border-radius: 14px;
  color: inherit;
  font: inherit;
}

#notification-tray {
  position: fixed;
  inset: 8px 8px auto;
  z-index: 10000;
  display: flex;
  border-radius: 20px;
  background: #f1f5f9;
  box-shadow: 0 8px 24px rgb(15 23 42 / 35%);
}
#notification-tray button {
  min-width: 48px;
  padding: 12px 16px;
  border: 0;
  background: none;
  color: #0f172a;
  font:
    15px/1.35 system-ui,
    sans-serif;
  cursor: pointer;
}
#notification-tray button:first-child {
  display: grid;
  flex: 1;
  text-align: left;
}

/*
 * A covered screen keeps its layout, as it does on a phone. Under React Navigation's `display: none`,
 * FlashList measures every item as 0 pixels high and mounts the whole list.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
