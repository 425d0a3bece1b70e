.system-banner {
  position: fixed;
  inset: 8px 8px auto;
  z-index: 1;
  display: grid;
  width: calc(100% - 16px);
  max-width: 414px;
  margin-inline: auto;
  padding: 10px 16px;
  border: 1px solid rgb(255 255 255 / 12%);
  border-radius: 20px;
  background: #2b303b;
  box-shadow: 0 8px 28px rgb(0 0 0 / 35%);
  color: #fff;
  font:
    14px/1.6 IBMPlexSansArabic_400Regular,
    system-ui;
  text-align: start;
  white-space: pre-line;
  overflow-wrap: anywhere;
  cursor: pointer;
  animation: system-banner-enter 250ms ease-out;
}

@keyframes system-banner-enter {
  from {
    transform: translateY(-120%);
  }
}
