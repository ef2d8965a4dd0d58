import type { LocalNotification, Reminder } from "@lending/app/device.ts";
import type { ReactNode } from "react";
import { tapNotification } from "./notifications.ts";
import { setSettings, usePhoneState } from "./phone-state.ts";

const SWITCHES = [
  { name: "offline", label: "Airplane mode" },
  { name: "abroad", label: "Abroad, in Singapore" },
  { name: "cameraDenied", label: "Deny the camera" },
  { name: "notificationsDenied", label: "Deny notifications" },
  { name: "unlockRefused", label: "Refuse to unlock" },
] as const;

const FONT_SCALES = [1, 1.3, 1.5, 2];

const manilaTimeFormat = new Intl.DateTimeFormat("en-PH", {
  timeZone: "Asia/Manila",
  dateStyle: "medium",
  timeStyle: "short",
});

export function Panel({ apiUrl }: { apiUrl: string }): ReactNode {
  const { settings, notifications, reminders } = usePhoneState((state) => state);
  return (
    <aside className="panel" aria-label="Simulated phone">
      <section>
        <h2>Simulated phone</h2>
        <p>
          Sign-in codes, the operator, the till and the clock are on the{" "}
          <a href={`${apiUrl}/dev`} target="_blank" rel="noreferrer">
            dev desk
          </a>
          .
        </p>
        {SWITCHES.map(({ name, label }) => (
          <label key={name}>
            {label}
            <input
              type="checkbox"
              checked={settings[name]}
              onChange={(event) => setSettings({ [name]: event.target.checked })}
            />
          </label>
        ))}
        <label>
          Text size
          <select
            value={settings.fontScale}
            onChange={(event) => setSettings({ fontScale: Number(event.target.value) })}
          >
            {FONT_SCALES.map((fontScale) => (
              <option key={fontScale} value={fontScale}>
                {fontScale * 100}%
              </option>
            ))}
          </select>
        </label>
      </section>
      <NotificationList heading="Notifications shown" notifications={notifications} />
      <NotificationList heading="Reminders scheduled" notifications={reminders} />
    </aside>
  );
}

interface NotificationListProps {
  heading: string;
  notifications: (LocalNotification | Reminder)[];
}

function NotificationList({ heading, notifications }: NotificationListProps): ReactNode {
  return (
    <section>
      <h2>{heading}</h2>
      {notifications.length === 0 && <p>None yet.</p>}
      {notifications.map((notification) => (
        <button key={notification.id} type="button" onClick={() => tapNotification(notification.id)}>
          {"triggerAt" in notification && <small>{manilaTimeFormat.format(notification.triggerAt)}</small>}
          <strong>{notification.title}</strong>
          {notification.body}
        </button>
      ))}
    </section>
  );
}
