export const roles = ['admin', 'office', 'field'] as const;
export type Role = (typeof roles)[number];

export const everyone: readonly Role[] = roles;
export const officeStaff: readonly Role[] = ['admin', 'office'];
export const adminOnly: readonly Role[] = ['admin'];

export interface Actor {
  id: string;
  businessId: string;
  role: Role;
}
