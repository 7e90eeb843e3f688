export const inventory = {
  asset: {
    title: 'Asset',
    empty: 'No assets yet',
    emptyHint: 'Keep track of the radios, keys, torches and vehicles at each site.',
    addFirst: 'Add first asset',
    serial: 'Serial number',
    condition: 'Condition',
    conditionHint: 'For example “Good” or “Battery weak”.',
  },
  chip: {
    title: 'Access chip',
    empty: 'No access chips yet',
    emptyHint: 'Record who holds which chip, and which sites it opens.',
    addFirst: 'Add first access chip',
    code: 'Code',
    codeHint: 'The number that is printed on the chip.',
    holder: 'Holder',
    noHolder: 'Not handed out',
    statusHint: 'This is only a record. Block a lost or revoked chip in the site’s door system too.',
    status: {
      active: 'Active',
      lost: 'Lost',
      revoked: 'Revoked',
    },
  },
  errors: {
    serial_length: 'A serial number has at most 80 characters.',
    chip_code_length: 'Enter a code of 1 to 80 characters.',
    duplicate_chip_code: 'Another access chip already has this code.',
  },
};
