import { useDeviceStore } from '../device/deviceStore';
import { tapNotification } from '../device/notifications';

const ITEM_COUNT = 3;

/** The latest notifications and the links that the app handed to other apps. */
export function DeviceActivity() {
  const notifications = useDeviceStore((state) => state.notifications);
  const links = useDeviceStore((state) => state.links);

  return (
    <section>
      {notifications.length > 0 && <h2>Notifications</h2>}
      {notifications.slice(-ITEM_COUNT).map(({ id, title, body, data }) => (
        <button key={id} onClick={() => tapNotification(data)}>
          {title} <small>{body}</small>
        </button>
      ))}
      {links.length > 0 && <h2>Opened links</h2>}
      {links.slice(-ITEM_COUNT).map(({ type, value }, index) => (
        <p key={index}>
          <small>{type}</small> {value}
        </p>
      ))}
    </section>
  );
}
