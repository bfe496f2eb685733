import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from './renderApp';
import { fillField, pressButton } from './screenActions';

export async function selectChoice(name: string): Promise<void> {
  fireEvent.press(screen.getByRole('radio', { name }));
  await advanceTime(0);
}

export async function openTab(label: string): Promise<void> {
  fireEvent.press(screen.getByLabelText(label));
  await advanceTime(0);
}

/** Opens Log treatment and types a correction, without saving it. */
export async function enterCorrection(amountText: string): Promise<void> {
  await pressButton('Log treatment');
  await selectChoice('Correction insulin');
  await fillField('Amount', amountText);
}
