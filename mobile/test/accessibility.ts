import { screen } from '@testing-library/react-native';

const SWITCH_TYPES = ['RCTSwitch', 'AndroidSwitch'];
const CONTROL_ROLES = ['adjustable', 'button', 'checkbox', 'link', 'radio', 'switch', 'tab'];

/** Returns the host views and strings in `tree` that a screen reader can reach. */
function listReachableNodes(tree) {
  return [tree ?? []]
    .flat()
    .filter((node) => !node.props?.['aria-hidden'])
    .flatMap((node) => [node, ...listReachableNodes(node.children)]);
}

/** A Pressable gives its host view an `onClick` handler. */
function isControl({ type, props = {} }) {
  const handler = props.onClick ?? props.onPress ?? props.onAccessibilityAction;
  return type === 'TextInput' || SWITCH_TYPES.includes(type) || handler !== undefined;
}

function getNativeLabel({ type, props, children }) {
  // Unlike View, Text and TextInput, Switch does not convert `aria-label` for its native view.
  if (SWITCH_TYPES.includes(type)) return props.accessibilityLabel;
  const texts = listReachableNodes(children).filter((node) => typeof node === 'string');
  return props['aria-label'] ?? props.accessibilityLabel ?? texts.join(' ').trim();
}

function getNativeRole({ type, props }) {
  if (type === 'TextInput') return 'text field';
  return CONTROL_ROLES.find((role) => role === (props.role ?? props.accessibilityRole));
}

/** Returns the native role and label of each pressable, input, switch and adjustable on the top screen. */
export function listControls() {
  return listReachableNodes(screen.toJSON())
    .filter(isControl)
    .map((control) => ({ role: getNativeRole(control), label: getNativeLabel(control) }));
}
