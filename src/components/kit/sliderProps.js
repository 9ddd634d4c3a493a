// What makes a view a slider from 1 to `max`, for screen readers and keyboards.
const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const STEPS = {
  decrement: -1,
  ArrowLeft: -1,
  ArrowDown: -1,
  increment: 1,
  ArrowRight: 1,
  ArrowUp: 1,
};

/** `onStep` is given -1 or 1. */
export function sliderProps({ label, value, max, spoken, onStep }) {
  const step = (name) => name in STEPS && onStep(STEPS[name]);
  return {
    accessible: true,
    tabIndex: 0,
    role: 'slider',
    'aria-label': label,
    'aria-valuemin': 1,
    'aria-valuemax': max,
    'aria-valuenow': value,
    'aria-valuetext': spoken,
    accessibilityActions: ACTIONS,
    onAccessibilityAction: ({ nativeEvent }) => step(nativeEvent.actionName),
    onKeyDown: ({ nativeEvent }) => step(nativeEvent.key),
  };
}
