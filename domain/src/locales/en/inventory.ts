export const inventory = {
  errors: {
    serial_length: 'A serial number has at most 80 characters.',
    chip_code_length: 'Enter a code of 1 to 80 characters.',
    duplicate_chip_code: 'Another access chip already has this code.',
  },
};
