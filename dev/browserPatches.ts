import { TextInput } from 'react-native';

// AsyncStorage uses localStorage. Storage per tab lets two tabs act as two phones.
Object.defineProperty(window, 'localStorage', { value: window.sessionStorage });

// react-native-web reads the window dimensions from visualViewport; the phone's screen is the body.
Object.defineProperties(window.visualViewport, {
  width: { get: () => document.body.clientWidth },
  height: { get: () => document.body.clientHeight },
});

// BottomSheetTextInput calls currentlyFocusedInput, which react-native-web lacks.
Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });

// On a phone, onLayout also fires when padding changes. react-native-web observes the content box.
const { observe } = ResizeObserver.prototype;
ResizeObserver.prototype.observe = function observeBorderBox(target) {
  observe.call(this, target, { box: 'border-box' });
};

// A browser scrolls a clipped view to reveal a focused element, which would displace a sheet.
document.addEventListener(
  'scroll',
  ({ target }) => {
    if (target instanceof HTMLDivElement && getComputedStyle(target).overflowY === 'hidden') {
      target.scrollTop = 0;
    }
  },
  { capture: true },
);
