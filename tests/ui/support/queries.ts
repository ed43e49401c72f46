import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

export const button = (name) => screen.getByRole('button', { name });
export const title = () => screen.getAllByRole('heading')[0];
export const announcements = () =>
  AccessibilityInfo.announceForAccessibility.mock.calls.flat();
