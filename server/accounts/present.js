import { nextRenameAt } from '@feria/domain/accounts';
import { toIso } from '@feria/domain/time';
import { trustScore } from '@feria/domain/trust';

/** What anyone may know of an account. */
export const presentProfile = (account, now) => ({
  id: account.id,
  username: account.username,
  displayName: account.displayName,
  avatarUrl: account.avatarUrl,
  province: account.province,
  roles: JSON.parse(account.roles),
  isPress: account.isPress,
  trustScore: trustScore(account, now),
  completedCount: account.completedCount,
  createdAt: toIso(account.createdAt),
});

/** An account as its owner sees it. */
export const presentAccount = (account, now) => ({
  ...presentProfile(account, now),
  email: account.email,
  phone: account.phone,
  language: account.language,
  theme: account.theme,
  mutedNotifications: JSON.parse(account.mutedNotifications),
  isAdmin: account.isAdmin,
  nextRenameAt: toIso(nextRenameAt(account.usernameChangedAt, now)),
  pressRequestedAt: toIso(account.pressRequestedAt),
  deletionRequestedAt: toIso(account.deletionRequestedAt),
});
