import { launchApp } from './launch-app.tsx';

/** Opens `subpath` of the business's owner routes, or without it the dashboard. */
export function launchAsOwner({ owner, business }, subpath, device) {
  return launchApp({ user: owner, path: subpath ? `/owner/${business.id}/${subpath}` : '/dashboard', device });
}
