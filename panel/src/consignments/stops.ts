export const PARTY_BY_STOP = { load: 'shipper', unload: 'consignee' } as const;
