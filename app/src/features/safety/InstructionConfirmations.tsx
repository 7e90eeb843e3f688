export function InstructionConfirmations(_props: { siteId: string }) {
  return null;
}
