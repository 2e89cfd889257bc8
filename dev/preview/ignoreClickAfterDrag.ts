import {Platform} from 'react-native';

const MIN_DRAG_DISTANCE = 20;

/** A mouse drag ends in a click, which would press the row on which a swipe began. A finger's drag does not. */
export function ignoreClickAfterDrag(): void {
  if (Platform.OS !== 'web') {
    return;
  }
  let startX = 0;
  addEventListener('pointerdown', event => (startX = event.clientX), {capture: true});
  addEventListener(
    'click',
    event => {
      // A click from the keyboard has a `detail` of 0.
      if (event.detail > 0 && Math.abs(event.clientX - startX) > MIN_DRAG_DISTANCE) {
        event.stopPropagation();
      }
    },
    {capture: true},
  );
}
