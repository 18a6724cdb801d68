import { render } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { FieldError } from './FieldError';

it('announces an error once, when it appears', () => {
  const { rerender } = render(<FieldError />);

  rerender(<FieldError message="Enter your name." />);
  rerender(<FieldError message="Enter your name." />);

  expect(jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls).toEqual([
    ['Enter your name.'],
  ]);
});
