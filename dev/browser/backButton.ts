const CUSHION = 'drive';

/**
 * The browser's Back would close the app mid-drive, as no phone's does. So a
 * drive adds a history entry, and Back bounces off it.
 */
export function holdBackButton(): () => void {
  const bounce = () => history.state !== CUSHION && history.forward();
  if (history.state !== CUSHION) history.pushState(CUSHION, '');
  addEventListener('popstate', bounce);
  return () => removeEventListener('popstate', bounce);
}
