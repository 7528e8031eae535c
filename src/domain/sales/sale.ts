export const SALE_STATUSES = ['not_for_sale', 'available', 'reserved', 'sold'] as const;
export type SaleStatus = (typeof SALE_STATUSES)[number];
