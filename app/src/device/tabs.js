import { singleTab } from '../data/singleTab';

export const tabs = singleTab();
