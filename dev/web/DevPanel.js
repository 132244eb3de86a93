import { useState } from 'react';
import { useStore } from 'zustand';
import { DEV_CONTROLS, devSettingsStore } from './dev-settings';

// As in page.css: from this width the panel stands beside the app.
const WIDE_LAYOUT_QUERY = '(min-width: 900px)';

export function DevPanel() {
  const settings = useStore(devSettingsStore);
  const [isOpen, setIsOpen] = useState(
    () => window.matchMedia(WIDE_LAYOUT_QUERY).matches,
  );
  return (
    <aside className="dev-panel">
      <button
        data-testid="dev-panel"
        aria-expanded={isOpen}
        onClick={() => setIsOpen(!isOpen)}
      >
        Dev panel {isOpen ? '▴' : '▾'}
      </button>
      {isOpen &&
        Object.entries(DEV_CONTROLS).map(([name, { label, options }]) => (
          <label key={name}>
            {label}
            <select
              data-testid={`dev-${name}`}
              value={settings[name]}
              onChange={event =>
                devSettingsStore.setState({ [name]: event.target.value })
              }
            >
              {Object.entries(options).map(([value, optionLabel]) => (
                <option key={value} value={value}>
                  {optionLabel}
                </option>
              ))}
            </select>
          </label>
        ))}
    </aside>
  );
}
