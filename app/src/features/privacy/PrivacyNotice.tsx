export function PrivacyNotice() {
  return null;
}

export function RecordedDataPanel() {
  return null;
}
