export interface MediaTables {
  storedPhotos: { orgId: string; key: string; uploadHash: string };
}
