import { changeTables } from './tables';

const FALLBACK_CURRENCY = 'USD';

/** Returns the settings of a first launch. Stored settings override them. */
export function createDefaultSettings({ ids, locale }) {
  return {
    deviceId: ids.createId(),
    defaultCurrency: locale.getLocale().currencyCode ?? FALLBACK_CURRENCY,
    showClosed: false,
    areRemindersEnabled: true,
    hasDeclinedReminders: false,
    reminderHistory: {},
    lastSyncAt: null,
    syncChangeToken: null,
  };
}

export function updateSettings(changes) {
  return changeTables({ settings: changes });
}

export const selectSettings = (state) => state.settings;
export const selectDefaultCurrency = (state) => state.settings.defaultCurrency;
export const selectShowClosed = (state) => state.settings.showClosed;
