import type { DeviceState } from '../device/deviceState';
import { useDeviceStore } from '../device/deviceStore';
import { getSectorCenter } from '../map/sectorGrid';

type Options<Key extends keyof DeviceState> = Record<string, DeviceState[Key]>;

const POSITIONS: Options<'position'> = {
  'F-8': getSectorCenter('F', 8),
  'F-6': getSectorCenter('F', 6),
  'F-7': getSectorCenter('F', 7),
  'F-10': getSectorCenter('F', 10),
  'G-9': getSectorCenter('G', 9),
  'H-12': getSectorCenter('H', 12),
  'I-8': getSectorCenter('I', 8),
  Lahore: { lat: 31.5102, lng: 74.3441 },
  Karachi: { lat: 24.8138, lng: 67.0299 },
};
const GPS_MODES: Options<'gps'> = { On: 'on', Off: 'off', 'No signal': 'noSignal' };
const PERMISSIONS: Options<'locationPermission'> = {
  Granted: 'granted',
  'Not asked': 'undetermined',
  Denied: 'denied',
  Blocked: 'blocked',
};

type SelectProps<Key extends keyof DeviceState> = {
  label: string;
  name: Key;
  options: Options<Key>;
};

function Select<Key extends keyof DeviceState>({ label, name, options }: SelectProps<Key>) {
  const value = useDeviceStore((state) => JSON.stringify(state[name]));
  const optionLabels = Object.keys(options);
  return (
    <label>
      {label}
      <select
        value={optionLabels.find((option) => JSON.stringify(options[option]) === value)}
        onChange={({ target }) => useDeviceStore.setState({ [name]: options[target.value] })}
      >
        {optionLabels.map((option) => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}

type CheckboxProps = {
  label: string;
  name: 'isConnected' | 'isInBackground' | 'isMapAvailable' | 'canOpenLinks';
};

function Checkbox({ label, name }: CheckboxProps) {
  const isChecked = useDeviceStore((state) => state[name]);
  return (
    <label>
      {label}
      <input
        type="checkbox"
        checked={isChecked}
        onChange={({ target }) => useDeviceStore.setState({ [name]: target.checked })}
      />
    </label>
  );
}

export function DeviceSettings() {
  return (
    <section>
      <h2>Phone</h2>
      <Select label="Position" name="position" options={POSITIONS} />
      <Select label="GPS" name="gps" options={GPS_MODES} />
      <Checkbox label="Network" name="isConnected" />
      <Checkbox label="Map loads" name="isMapAvailable" />
      <Checkbox label="Links open" name="canOpenLinks" />
      <Checkbox label="App in background" name="isInBackground" />
      <h2>Permissions</h2>
      <Select label="Location" name="locationPermission" options={PERMISSIONS} />
      <Select label="Camera" name="cameraPermission" options={PERMISSIONS} />
      <Select label="Notifications" name="notificationPermission" options={PERMISSIONS} />
    </section>
  );
}
