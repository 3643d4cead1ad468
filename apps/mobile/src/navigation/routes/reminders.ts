import { RemindersScreen } from '../../screens/reminders/RemindersScreen';

export const reminderRoutes = {
  Reminders: { screen: RemindersScreen, path: 'reminders' },
};
