import './browserFixes.css';

import { TextInput } from 'react-native';

/** A mouse movement longer than this, in pixels, is a drag and not a click. */
const MAX_CLICK_DISTANCE = 8;

function findClosest({ target }: Event, selector: string): Element | null {
  return target instanceof Element ? target.closest(selector) : null;
}

// The bottom sheet's text input needs these two methods, which react-native-web lacks.
Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });
Object.assign(HTMLElement.prototype, {
  getNativeScrollRef(this: HTMLElement) {
    return this;
  },
});

// Focusing a field in a sheet that is still off screen would scroll the whole app.
const focusElement = Reflect.get(HTMLElement.prototype, 'focus');
HTMLElement.prototype.focus = function focusWithoutScrolling(options) {
  focusElement.call(this, { ...options, preventScroll: true });
};

// Typing scrolls the caret into view, even inside a view that only clips its content.
addEventListener(
  'scroll',
  ({ target }) => {
    if (target instanceof HTMLDivElement && getComputedStyle(target).overflow === 'hidden')
      target.scrollTo(0, 0);
  },
  true,
);

// A browser ends a mouse drag with a click, which would press the swiped row.
let pressX = 0;
let pressY = 0;
addEventListener('pointerdown', (event) => ({ clientX: pressX, clientY: pressY } = event), true);
addEventListener(
  'click',
  (event) => {
    const distance = Math.hypot(event.clientX - pressX, event.clientY - pressY);
    if (event.detail > 0 && distance > MAX_CLICK_DISTANCE) event.stopPropagation();
  },
  true,
);

// Screens change without a transition, so a double click would press a control on the next screen.
let clickedButton: Element | null = null;
addEventListener(
  'click',
  (event) => {
    const button = findClosest(event, 'button');
    if (event.detail > 1 && button !== clickedButton) event.stopPropagation();
    else clickedButton = button;
  },
  true,
);

// As on a phone, pressing a control or a sheet leaves the focus in the text field.
addEventListener('mousedown', (event) => {
  const keepsFocus = findClosest(event, 'button, [role=checkbox], [role=radio], [role=dialog]');
  if (keepsFocus && !findClosest(event, 'input, textarea')) event.preventDefault();
});
