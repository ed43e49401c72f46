import { drive } from './drive';
import { home } from './home';
import { settings } from './settings';
import { trips } from './trips';

/**
 * Each scene opens the app and stops wherever there is something to check:
 * `look(words)` on a parked screen and `glance(words)` on Drive, once those words show.
 */
export const scenes = { home, drive, trips, settings };
