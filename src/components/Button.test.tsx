import { render, screen, userEvent } from '@testing-library/react-native';

import { Button } from './Button';

it.each([
  { state: 'idle', props: {}, expectedCallCount: 1 },
  { state: 'disabled', props: { isDisabled: true }, expectedCallCount: 0 },
  { state: 'loading', props: { isLoading: true }, expectedCallCount: 0 },
])('calls onPress $expectedCallCount times while $state', async ({ props, expectedCallCount }) => {
  const onPress = jest.fn();
  render(<Button label="Submit" onPress={onPress} {...props} />);

  await userEvent.press(screen.getByRole('button', { name: 'Submit' }));

  expect(onPress).toHaveBeenCalledTimes(expectedCallCount);
});
