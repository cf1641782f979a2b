import { StackActions } from '@react-navigation/native';

/** Closes every pushed screen and shows a tab. */
export const openTab = (navigation, screen, params) =>
  navigation.dispatch(StackActions.popTo('Tabs', { screen, params }));
