@font-face {
  font-family: MaterialIcons-Regular;
  src: url('../../node_modules/@react-native-vector-icons/material-icons/fonts/MaterialIcons.ttf');
}

/* react-native-web's system font list names Roboto, which most Linux desktops lack. */
@font-face {
  font-family: Roboto;
  font-weight: 400;
  src: local('Inter Regular'), local('Inter'), local('Roboto');
}

@font-face {
  font-family: Roboto;
  font-weight: 500;
  src: local('Inter Medium'), local('Roboto Medium');
}

@font-face {
  font-family: Roboto;
  font-weight: 600;
  src: local('Inter SemiBold'), local('Roboto Medium');
}

@font-face {
  font-family: Roboto;
  font-weight: 700;
  src: local('Inter Bold'), local('Roboto Bold');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: clip;
}

#root {
  display: flex;
  flex-direction: column;
}

.fill-parent {
  position: absolute;
  width: 100%;
  height: 100%;
}

.camera-preview {
  object-fit: cover;
}

.time-picker {
  min-height: 44px;
  padding: 0 12px;
  border: 0;
  border-radius: 8px;
  font:
    17px Roboto,
    system-ui,
    sans-serif;
}

#notifications {
  position: fixed;
  z-index: 100000;
  inset: 8px 8px auto;
  display: grid;
  gap: 8px;
}

.notification {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 12px 14px;
  border: 0;
  border-radius: 20px;
  background: #27272a;
  box-shadow: 0 8px 24px rgb(0 0 0 / 35%);
  color: #fafafa;
  font:
    14px/19px Roboto,
    system-ui,
    sans-serif;
  text-align: left;
  white-space: pre-line;
  cursor: pointer;
  animation: slide-in 200ms ease-out;

  div {
    display: grid;
    flex: 1;
  }

  small {
    color: #d4d4d8;
  }

  .dismiss {
    margin: -12px;
    padding: 12px;
    font-size: 20px;
  }

  img {
    width: 85px;
    height: 48px;
    border-radius: 10px;
    object-fit: cover;
  }
}

@keyframes slide-in {
  from {
    translate: 0 -120%;
  }
}

/* A phone keeps the layout of a covered screen. With React Navigation's `display: none`, every Feed row measures 0. */
#root [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
