export const roster = {
  errors: {
    shift_end_before_start: 'The end must be after the start.',
    shift_too_long: 'A shift lasts at most 16 hours.',
    shift_overlap: 'This guard has another shift at that time.',
    not_an_active_guard: 'Choose an active guard.',
  },
};
