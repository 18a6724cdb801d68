import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { useSettingsStore } from '../store/settingsStore';
import { fonts } from '../themes';
import { Text } from './Text';

it('uses the Urdu font for Urdu letters in the English layout', () => {
  render(<Text>ثنا ملک</Text>);

  expect(screen.getByText('ثنا ملک')).toHaveStyle({ fontFamily: fonts.urduMedium });
});

it('keeps a phone number left-to-right in the Urdu layout', () => {
  useSettingsStore.setState({ language: 'ur' });

  render(<Text variant="figure">0300 1234567</Text>);

  expect(screen.getByText('\u20660300 1234567\u2069')).toHaveStyle({ fontFamily: fonts.mono });
});

it('keeps an Urdu sentence that starts with a Latin word right-to-left on Android', () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  useSettingsStore.setState({ language: 'ur' });

  render(<Text>Sana پہنچ گئی ہیں</Text>);
  platform.restore();

  expect(screen.getByText('\u200FSana پہنچ گئی ہیں')).toBeOnTheScreen();
});

it('uses the Latin font for a Latin run in an Urdu sentence', () => {
  render(<Text>منزل NUST, H-12 ہے</Text>);

  expect(screen.getByText('NUST, H-12')).toHaveStyle({ fontFamily: fonts.medium });
});

it('orders the items around a separator right-to-left in the Urdu layout', () => {
  useSettingsStore.setState({ language: 'ur' });

  render(<Text>Rs 450 · 10 کلومیٹر</Text>);

  expect(screen.getByText('Rs 450 \u200F· 10 کلومیٹر')).toBeOnTheScreen();
});
