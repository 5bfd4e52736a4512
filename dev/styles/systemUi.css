.system-page,
.scrim {
  position: absolute;
  inset: 0;
  display: grid;
  overflow-y: auto;
  font-size: 15px;
  line-height: 21px;
}

.system-page {
  align-content: start;
  gap: 12px;
  padding: 12px 20px;
  background: var(--background);
}

.system-page header {
  display: flex;
  align-items: center;
  justify-content: space-between;
}

.system-page h2 {
  margin-top: 20px;
  font-size: 30px;
  font-weight: 400;
  line-height: 38px;
}

.system-page-app {
  display: grid;
  justify-items: center;
  gap: 10px;
  padding: 20px 0;
  font-size: 19px;
}

.system-page .switch {
  padding: 20px;
  border: 1px solid var(--border);
  border-radius: 24px;
  background: var(--card);
  font-size: 17px;
}

.system-page .button,
.prompt .button {
  min-height: 48px;
  padding: 0 18px;
  border-radius: 24px;
}

.scrim {
  place-items: center;
  padding: 24px;
  background: var(--scrim);
}

.prompt {
  display: grid;
  gap: 6px;
  width: min(100%, 320px);
  padding: 24px;
  border-radius: 28px;
  background: var(--card);
  text-align: center;
}

.prompt > svg {
  justify-self: center;
  color: var(--link);
}

.prompt p {
  margin: 8px 0 14px;
  font-size: 19px;
  line-height: 26px;
}

.toast {
  --line-count: 8;
  position: absolute;
  inset: 4px 12px auto;
  padding: 12px 14px;
  border-radius: 16px;
  background: var(--inverse);
  box-shadow: 0 6px 20px rgb(2 6 23 / 30%);
  color: var(--onInverse);
  pointer-events: none;
  animation: show-toast 3s both;
}

@keyframes show-toast {
  0%,
  100% {
    opacity: 0;
  }

  5%,
  92% {
    opacity: 1;
  }
}
