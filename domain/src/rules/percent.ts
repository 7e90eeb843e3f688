// Both functions multiply before they divide: Math.floor((29 / 50) * 100) is 57, not 58.

export function getPercentRoundedDown(count: number, totalCount: number): number | null {
  return totalCount === 0 ? null : Math.floor((count * 100) / totalCount);
}

export function getPercentRoundedHalfUp(count: number, totalCount: number): number | null {
  return totalCount === 0 ? null : Math.floor((count * 200 + totalCount) / (totalCount * 2));
}
