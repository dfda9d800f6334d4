import type { StackNavigationOptions } from '@react-navigation/stack';

/** Screens render their own header, and scroll inside a card of the window's height. */
export const stackOptions: StackNavigationOptions = { headerShown: false, cardStyle: { flex: 1 } };
