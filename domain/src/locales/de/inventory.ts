import type { inventory as english } from '../en/inventory.ts';

export const inventory: typeof english = {
  errors: {
    serial_length: 'Eine Seriennummer hat höchstens 80 Zeichen.',
    chip_code_length: 'Geben Sie einen Code mit 1 bis 80 Zeichen ein.',
    duplicate_chip_code: 'Ein anderer Zugangschip hat bereits diesen Code.',
  },
};
