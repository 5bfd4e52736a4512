.phone,
.phone-screen,
.phone-content,
.phone-app {
  position: relative;
  display: flex;
  flex: 1;
  flex-direction: column;
  min-width: 0;
  min-height: 0;
}

.phone-screen {
  overflow: clip;
  background: var(--background);
}

/* Keeps the app's fixed and stacked views inside the phone. */
.phone-app {
  contain: strict;
}

/* Unlike a phone, a browser scrolls `overflow: hidden` to a focused input. */
.phone-app [role='dialog'] {
  overflow: clip;
}

/* A phone's scrollbars take no space. */
.phone * {
  scrollbar-width: none;
}

.wide .phone {
  --bezel: #020617;
  flex: none;
  box-sizing: border-box;
  width: 406px;
  height: var(--stage-height);
  padding: 8px 8px 0;
  border-radius: 34px;
  background: var(--bezel);
  box-shadow: 0 0 0 1.5px #475569, 0 18px 50px rgb(2 6 23 / 35%);
}

.wide .phone-screen {
  border-radius: 26px 26px 14px 14px;
}

/* The gesture bar. */
.wide .phone::after {
  content: '';
  width: 104px;
  height: 4px;
  margin: 8px auto;
  border-radius: 2px;
  background: #64748b;
}

.status-bar {
  position: relative;
  display: flex;
  flex: none;
  align-items: center;
  gap: 10px;
  height: 32px;
  padding: 0 20px;
  font-weight: 500;
}

/* The camera cutout. */
.wide .status-bar::before {
  content: '';
  position: absolute;
  inset: 0;
  width: 14px;
  height: 14px;
  margin: auto;
  border-radius: 12px;
  background: var(--bezel);
}

.wide .ios .status-bar::before {
  width: 88px;
  height: 22px;
}

.narrow .status-bar {
  padding: 0 8px 0 16px;
}

.status-icons,
.status-system {
  display: flex;
  align-items: center;
  gap: 6px;
}

.status-icons {
  overflow: hidden;
}

.status-system {
  margin-inline-start: auto;
}

.status-bar .button {
  min-height: 26px;
  border-radius: 13px;
  font-size: 12px;
}
