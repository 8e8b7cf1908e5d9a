export const transfer = {
  title: 'Import und Export',
  kinds: { rides: 'Fahrten', charges: 'Ladungen', readings: 'Ablesungen', jobs: 'Arbeiten', expenses: 'Ausgaben' },
  recordCount_one: '{{value}} Eintrag',
  recordCount_other: '{{value}} Einträge',
};

export const importing = {
  title: 'Aus Datei importieren',
  detail: 'Aus einer anderen App, Wallbox oder Tabelle',
  introTitle: 'Bring deinen Verlauf mit',
  introMessage:
    'Wähle eine CSV-, TSV- oder Excel-Datei oder ein ZIP davon. Du siehst den Inhalt, bevor etwas übernommen wird.',
  chooseFile: 'Datei wählen',
  chooseAnother: 'Andere Datei wählen',
  sourcesTitle: 'Automatisch erkannt',
  sources:
    'ChargePoint, Drivvo, evcc, Fuelio, go-e, Hyundai/Kia Connect monitor, LubeLogger, MyŠkoda, openWB, Polestar, Spritmonitor, Strava, Tesla, TeslaMate, Tessie, Volkswagen, Volvo und der Export dieser App.',
  otherSources: 'Jede andere Tabelle mit Datum geht auch: Du ordnest die Spalten zu.',
  reading: 'Datei wird gelesen',
  importing: 'Wird importiert',
  recognised: 'Erkannt: {{format}}',
  guessed: 'Prüfe die Spalten unten. Sie sind nur vermutet.',
  hints: {
    threeMonthDefault:
      'TeslaMate zeigt zunächst drei Monate. Erweitere den Zeitraum vor dem Herunterladen, um alles zu erhalten.',
    unnamedFuel:
      'LubeLogger nennt den Kraftstoff nicht, daher gelten die Mengen als kWh. Nutze nur die Datei eines Elektrofahrzeugs.',
  },
  submit_one: '{{value}} Eintrag importieren',
  submit_other: '{{value}} Einträge importieren',
  nothingNew: 'Nichts zu importieren',
  answerFirst: 'Beantworte die Fragen, um fortzufahren.',
  done_one: '{{value}} Eintrag importiert',
  done_other: '{{value}} Einträge importiert',
  undoLast: 'Letzten Import zurücknehmen',
  undoTitle: 'Letzten Import zurücknehmen?',
  undoMessage_one: 'Das löscht den {{value}} importierten Eintrag, auch wenn du ihn seitdem bearbeitet hast.',
  undoMessage_other: 'Das löscht die {{value}} importierten Einträge, auch die seitdem bearbeiteten.',
  undoConfirm: 'Import zurücknehmen',
  undone: 'Import zurückgenommen',
};

export const importErrors = {
  fileTooLarge:
    'Diese Datei ist größer als 50 MB. Exportiere einen kürzeren Zeitraum oder nimm die Tabelle aus dem ZIP.',
  archiveTooLarge:
    'Diese Datei ist entpackt größer als 200 MB. Exportiere einen kürzeren Zeitraum oder nimm die Tabelle aus dem ZIP.',
  tooManyRows: 'Diese Datei hat über 200.000 Zeilen. Teile sie oder exportiere einen kürzeren Zeitraum.',
  damagedArchive:
    'Diese ZIP- oder Excel-Datei ist beschädigt oder hat ein Passwort. Exportiere sie erneut oder speichere sie als CSV.',
  unclosedQuote:
    'Zeile {{line}} hat ein Anführungszeichen, das nie geschlossen wird. Entferne es und versuche es erneut.',
  noTable: 'In dieser Datei gibt es keine Tabelle mit Datum. Wähle eine CSV-, TSV- oder Excel-Datei (.xlsx).',
  unreadable: 'Diese Datei konnte nicht gelesen werden. Versuche es erneut oder wähle eine andere.',
};

export const importQuestions = {
  title: 'Fragen',
  vehicleFor: 'Fahrzeug für „{{name}}“',
  vehicleForUnnamed: 'Fahrzeug für Zeilen ohne Angabe',
  newVehicle: 'Neues Fahrzeug',
  leaveOut: 'Nicht importieren',
  distanceUnit: 'Strecken sind in',
  dateOrder: 'Ein Datum beginnt mit',
  dateOrders: { dmy: 'Dem Tag', mdy: 'Dem Monat' },
  decimalMark: 'Dezimalzeichen',
  decimalDot: 'Punkt',
  decimalComma: 'Komma',
  example: 'Die Datei sagt es nicht. Ein Beispiel: {{example}}',
  rate: '1 {{from}} in {{to}}',
  rateHint:
    'Ohne Kurs kommen Ladungen und Arbeiten in {{from}} mit unbekannten Kosten an, andere Ausgaben werden übersprungen.',
  activities: 'Zu importierende Aktivitäten',
};

export const importMapping = {
  title: 'Spalten',
  position: '{{sheet}}, ab Zeile {{line}}',
  adjust: 'Spalten anpassen',
  kind: 'Die Zeilen sind',
  mixed: 'Verschiedenes, je nach Kategorie',
  notUsed: 'Nicht in der Datei',
  column: 'Spalte {{number}}',
  fields: {
    date: 'Datum',
    time: 'Uhrzeit',
    end: 'Ende',
    duration: 'Dauer',
    distance: 'Strecke',
    startOdometer: 'Tacho vorher',
    odometer: 'Tachostand',
    startPct: 'Akku vorher',
    endPct: 'Akku nachher',
    energy: 'Energie',
    consumption: 'Mittlerer Verbrauch',
    temperature: 'Temperatur',
    mode: 'Modus',
    terrain: 'Gelände',
    windOrRain: 'Wind oder Regen',
    cost: 'Gesamtkosten',
    price: 'Preis pro kWh',
    currency: 'Währung',
    location: 'Ort',
    locationType: 'Zu Hause oder öffentlich',
    fuel: 'Kraftstoff',
    category: 'Kategorie',
    title: 'Titel',
    note: 'Notiz',
    vehicle: 'Fahrzeugname',
  },
};

export const importPreview = {
  totals: 'Wird hinzugefügt',
  provisional: 'Diese Zahlen können sich mit deinen Antworten ändern.',
  nothingNew: 'Keine Zeile würde hinzugefügt. Die Gründe stehen unten.',
  firstRecords: 'Erste Einträge',
  skipped: 'Übersprungene Zeilen',
  ignored: 'Unbekannt gelassene Werte',
  ignoredHint: 'Diese waren nicht lesbar oder können nicht stimmen. Der Rest jeder Zeile wird übernommen.',
  rowCount_one: '{{value}} Zeile',
  rowCount_other: '{{value}} Zeilen',
  lines_one: 'Zeile {{lines}}',
  lines_other: 'Zeilen {{lines}}',
  showMore: 'Mehr Zeilen zeigen',
  reasons: {
    noDate: 'Kein Datum',
    invalidDate: 'Das Datum war nicht lesbar',
    futureDate: 'Liegt in der Zukunft',
    extraCells: 'Mehr Zellen, als die Tabelle Spalten hat',
    invalidNumber: 'Eine Zahl war nicht lesbar oder kann nicht stimmen',
    noDistance: 'Keine Strecke',
    distanceTooLong: 'Zu weit für eine Fahrt',
    noEnergy: 'Keine Energie und kein Anstieg des Akkustands',
    noReading: 'Kein Tacho- oder Akkustand',
    noAmount: 'Kein Betrag',
    notElectric: 'Kraftstoff, kein Strom',
    otherCurrency: 'In anderer Währung, ohne Kurs',
    otherActivity: 'Eine andere Aktivität',
    idle: 'Standzeit',
    reminder: 'Eine Erinnerung',
    template: 'Eine Vorlage',
    income: 'Eine Einnahme',
    purchasePrice: 'Der Kaufpreis des Fahrzeugs',
    total: 'Eine Summe anderer Zeilen',
    linkedExpense: 'Kommt mit ihrer Ladung oder Arbeit',
    tableExcluded: 'Die Tabelle ab hier wird ausgelassen',
    vehicleExcluded: 'Ihr Fahrzeug wird ausgelassen',
    tooManyVehicles: 'Die Datei nennt mehr als 50 Fahrzeuge',
    duplicate: 'Schon im Logbuch',
  },
};

export const exporting = {
  title: 'Als CSV exportieren',
  detail: 'Deine Einträge für eine Tabellenkalkulation',
  records: 'Einträge',
  submit: 'Exportieren',
  asCsv: 'Eine CSV-Datei',
  asZip: 'Ein ZIP mit {{value}} CSV-Dateien',
  emptyTitle: 'Nichts zu exportieren',
  emptyMessage: 'Für dieses Fahrzeug und diesen Zeitraum gibt es keine Einträge.',
};
