export function getOfficeRoom(orgId: string): string {
  return `office:${orgId}`;
}

export function getPhonesRoom(orgId: string): string {
  return `phones:${orgId}`;
}

export function getUserRoom(userId: string): string {
  return `user:${userId}`;
}
