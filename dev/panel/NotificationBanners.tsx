import { strings } from '../../src/shared/strings';
import { useSimulator } from '../simulator';
import { closeNotification } from '../standins/scheduler';

export function NotificationBanners() {
  return useSimulator((state) => state.shownNotifications).map((notification) => (
    <div key={notification.id} className="banner" data-testid="notification">
      <button onClick={() => closeNotification(notification, 'pressed')}>
        <strong>{notification.title}</strong>
        {notification.body}
      </button>
      <button onClick={() => closeNotification(notification, 'snoozed')}>
        {strings.reminders.snooze}
      </button>
      <button onClick={() => closeNotification(notification)}>Dismiss</button>
    </div>
  ));
}
