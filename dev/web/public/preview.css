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
