import { can, type Role } from '../company/permissions';

export const MAX_PHOTOS = 6;
export const MAX_COMMENT_LENGTH = 1000;

interface Actor {
  role: Role;
  memberId: string;
}

/** Nobody else can change what stands under a person's name. */
export function mayCorrect({ role, memberId }: Actor, { authorId }: { authorId: string }): boolean {
  return can(role, 'uploads.post') && memberId === authorId;
}

/** For a post and for a comment alike. */
export function mayDelete(actor: Actor, written: { authorId: string }): boolean {
  return can(actor.role, 'uploads.manage') || mayCorrect(actor, written);
}
