export const ride = {
  log: 'Neue Fahrt',
  edit: 'Fahrt bearbeiten',
  repeat: 'Wiederholen',
  saved: 'Fahrt gespeichert',
  deleted: 'Fahrt gelöscht',
  startOdometer: 'Tacho vorher',
  endOdometer: 'Tacho nachher',
  measuredEnergy: 'Gemessene Energie',
  measuredEnergyHint: 'Falls dein Display sie zeigt. Sie wird statt der Akkustände verwendet.',
  noEfficiency: 'Verbrauch k. A.',
  distanceRequired: 'Gib die Strecke ein',
  endBelowStart: 'Gib mehr als den Stand vorher ein',
  implausibleTitle: 'Stimmt diese Fahrt?',
  implausibleMessage:
    'Sie ergibt {{efficiency}}, üblich sind bei diesem Fahrzeug etwa {{usual}}. Prüfe Strecke und Akkustände.',
  shiftTitle_one: 'Auch die spätere Fahrt verschieben?',
  shiftTitle_other: 'Auch die späteren Fahrten verschieben?',
  shiftMessage_one:
    '{{total}} spätere Fahrt schloss an den alten Tachostand an. Verschoben endet sie bei {{odometer}}.',
  shiftMessage_other:
    '{{total}} spätere Fahrten schlossen an den alten Tachostand an. Verschoben enden sie bei {{odometer}}.',
  shiftUp: 'Um {{distance}} erhöhen',
  shiftDown: 'Um {{distance}} senken',
  shiftDecline: 'So lassen',
};

export const charge = {
  log: 'Neue Ladung',
  edit: 'Ladung bearbeiten',
  saved: 'Ladung gespeichert',
  deleted: 'Ladung gelöscht',
  usualLevels: 'Übliche Endstände',
  location: 'Ort',
  recentPlaces: 'Letzte Orte',
  homeOrPublic: 'Zu Hause oder öffentlich',
  home: 'Zu Hause',
  public: 'Öffentlich',
  price: 'Preis pro kWh',
  totalCost: 'Gesamtkosten',
  estimated: '(geschätzt)',
  free: 'Gratis',
  costUnknown: 'Kosten unbekannt',
  working: 'So entstehen die Kosten',
  minutesAt: '{{minutes}} Min. × {{price}}',
  timesNeeded: 'Gib Beginn und Ende an, damit die Minutengebühr zählt.',
  endBelowStart: 'Gib mehr als den Stand vorher ein',
  energyRequired: 'Gib beide Akkustände oder die Energie ein',
  energyTooHigh: 'Preis und Gesamtkosten ergeben zu viel Energie',
  startTimeRequired: 'Gib auch den Beginn an',
};

export const reading = {
  add: 'Tacho und Akku aktualisieren',
  edit: 'Ablesung bearbeiten',
  saved: 'Ablesung gespeichert',
  deleted: 'Ablesung gelöscht',
  hint: 'Gib ein, was {{name}} anzeigt. Einer der beiden Werte genügt.',
  before: 'Vorher: {{value}}',
  valueRequired: 'Gib Tachostand, Akku oder beides ein',
};

export const history = {
  title: 'Verlauf',
  search: 'Suchen',
  closeSearch: 'Suche schließen',
  searchPlaceholder: 'Notiz oder Ort',
  noMatchTitle: 'Keine Treffer',
  noMatchMessage: 'Versuche es mit weniger Buchstaben oder in einer anderen Liste.',
  oddOdometer: 'Tachostand wirkt falsch',
  repeats: 'Wiederkehrend',
  import: 'Aus Datei importieren',
  rides: {
    title: 'Fahrten',
    emptyTitle: 'Noch keine Fahrten',
    emptyMessage: 'Trage eine Fahrt ein, um hier Energie und Verbrauch zu sehen.',
  },
  charges: {
    title: 'Laden',
    emptyTitle: 'Noch keine Ladungen',
    emptyMessage: 'Trage eine Ladung ein, um hier Energie und Kosten zu sehen.',
  },
  jobs: { title: 'Service', emptyTitle: 'Noch keine Arbeiten', emptyMessage: 'Erledigte Aufgaben erscheinen hier.' },
  expenses: {
    title: 'Kosten',
    emptyTitle: 'Noch keine Ausgaben',
    emptyMessage: 'Bezahlte Ladungen und Arbeiten erscheinen hier von selbst. Alles andere kannst du hinzufügen.',
  },
  readings: {
    title: 'Ablesungen',
    emptyTitle: 'Noch keine Ablesungen',
    emptyMessage: 'Aktualisiere ab und zu den Tachostand. Dann zählt auch Strecke, die du nicht eingetragen hast.',
  },
};
