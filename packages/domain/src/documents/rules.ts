import { can, type Role } from '../company/permissions';

export function mayDeleteDocument(
  { role, memberId }: { role: Role; memberId: string },
  { uploadedBy }: { uploadedBy: string },
): boolean {
  return can(role, 'documents.manage') || (can(role, 'documents.upload') && memberId === uploadedBy);
}
