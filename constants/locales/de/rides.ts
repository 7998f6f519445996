import type { rides as english } from '@/constants/locales/en/rides';
import type { TranslationOf } from '@/types/messages';

export const rides: TranslationOf<typeof english> = {
  title: 'Ausritt',
  units: { hours: 'h', minutes: 'min', seconds: 's', metres: 'm', kilometres: 'km', speed: 'km/h' },
  figures: {
    distance: 'Strecke',
    movingTime: 'Reitzeit',
    averageSpeed: 'Ø Tempo',
    bonus: 'Bonus',
    elapsed: 'Dauer',
  },
  year: {
    bonusHours: 'Bonusstunden {{year}}',
    picker: 'Jahr',
    chart: 'Bonuszeit nach Monat: {{months}}',
    rideCount_one: '{{count}} Ausritt',
    rideCount_other: '{{count}} Ausritte',
    byHorse: 'Nach Pferd',
    byHorseTitle: 'Bonus {{year}} nach Pferd',
    incomplete: 'Einige Monate fehlen noch auf diesem Handy. Die Summen können zu niedrig sein.',
  },
  horse: {
    picker: 'Welches Pferd reitest du?',
    selected: 'Pferd: {{name}}',
    none: 'Ohne Pferd',
    noneDescription: 'Der Ausritt zählt trotzdem für deinen Bonus',
    unknown: 'Anderes Pferd',
  },
  start: 'Losreiten',
  startFailed:
    'Das GPS ist nicht gestartet. Prüfe die Standorteinstellungen und versuche es erneut.',
  serviceNotice: { title: 'Dein Ausritt wird aufgezeichnet', body: 'Tippe, um Concho zu öffnen.' },
  access: {
    denied: {
      title: 'Standortzugriff ist aus',
      message: 'Ohne ihn kann Concho keine Strecke aufzeichnen.',
    },
    approximate: {
      title: 'Genauer Standort ist aus',
      message: 'Mit dem ungefähren Standort lässt sich kein Ausritt messen. Erlaube den genauen.',
    },
    servicesOff: {
      title: 'Ortungsdienste sind aus',
      message: 'Schalte die Ortungsdienste deines Handys ein, um einen Ausritt aufzuzeichnen.',
    },
  },
  permission: {
    notNow: 'Jetzt nicht',
    foreground: {
      title: 'Ausritte per Standort aufzeichnen',
      message:
        'Concho zeichnet deine Strecke per GPS auf und zählt deine Bonusminuten. Dein Handy fragt gleich nach: Bitte erlaube den genauen Standort.',
      assurance: 'Deine Position wird nur während eines Ausritts erfasst, den du gestartet hast.',
    },
    background: {
      title: 'Auch in der Tasche aufzeichnen',
      message:
        'Erlaube den Standort „Immer“, damit die Aufzeichnung bei gesperrtem Bildschirm zuverlässig weiterläuft. Losreiten kannst du auch ohne diese Erlaubnis.',
      assurance: 'Die Aufzeichnung endet, sobald du pausierst oder stoppst.',
    },
  },
  history: {
    title: 'Deine Ausritte',
    today: 'Heute',
    yesterday: 'Gestern',
    waiting_one: '{{count}} Ausritt noch nicht übertragen',
    waiting_other: '{{count}} Ausritte noch nicht übertragen',
    emptyTitle: 'Noch keine Ausritte',
    emptyMessage:
      'Concho zeichnet deinen Ausritt per GPS auf und zählt ihn für den Reitzeit-Bonus.',
    emptyYearTitle: 'Keine Ausritte im Jahr {{year}}',
    emptyYearMessage: 'Wähle oben ein anderes Jahr, um deine übrigen Ausritte zu sehen.',
  },
  facts: {
    title: 'So funktioniert’s',
    bonus: { title: 'Bonus ab 15 Minuten', message: 'Dann zählt jede Minute in Bewegung.' },
    breaks: {
      title: 'Pausen zählen nicht',
      message: 'Stehzeiten und schnelle Fahrten zieht Concho selbst ab.',
    },
    offline: {
      title: 'Auch ohne Netz',
      message: 'Ausritte bleiben auf dem Handy und werden später übertragen.',
    },
  },
  unreadable: {
    title: 'Einige Daten sind nicht lesbar',
    message: 'Sie bleiben auf diesem Handy. Starte die App neu, um es erneut zu versuchen.',
    discard: 'Aufzeichnung verwerfen',
    discardTitle: 'Unlesbare Aufzeichnung verwerfen?',
    discardMessage:
      'Der ungespeicherte Ausritt darin geht endgültig verloren. Gespeicherte Ausritte bleiben.',
  },
  status: { local: 'Lokal', synced: 'Übertragen', refused: 'Abgelehnt' },
  map: { label: 'Karte der Strecke', north: 'N', noRoute: 'Keine Strecke aufgezeichnet' },
  live: {
    recording: 'Läuft',
    paused: 'Pausiert',
    interrupted: 'Unterbrochen',
    gps: {
      good: 'GPS gut',
      weak: 'GPS schwach',
      unusable: 'GPS ungenau',
      searching: 'Suche GPS',
    },
    waitingForPosition: 'Deine Strecke erscheint hier, sobald das GPS dich gefunden hat',
    minimize: 'Karte ausblenden, ohne den Ausritt zu beenden',
    recentre: 'Karte zentrieren',
    pause: 'Pause',
    resume: 'Weiter',
    stop: 'Stopp',
    progress: '{{minutes}} von 15 Reitminuten bis zum Bonus',
    storageError:
      'Der Speicher ist voll. Lass Concho geöffnet, schaffe Platz und tippe hier, um es erneut zu versuchen.',
  },
  longRide: {
    title: 'Reitest du noch?',
    message:
      'Dieser Ausritt hat vor {{duration}} begonnen. Falls du das Stoppen vergessen hast, kannst du das Ende vor dem Speichern kürzen.',
    continue: 'Ja, ich reite noch',
    stop: 'Nein, Ausritt beenden',
  },
  recovery: {
    title: 'Ausritt unterbrochen',
    message: 'Start war am {{start}}. Alles bis zur Unterbrechung ist gesichert.',
    finish: 'Fertig',
  },
  banner: {
    recording: 'Ausritt läuft',
    paused: 'Ausritt pausiert',
    interrupted: 'Ausritt unterbrochen',
    stopped: 'Ausritt nicht gespeichert',
    resumeOrSave: 'Fortsetzen oder speichern',
    saveOrDiscard: 'Speichern oder verwerfen',
    open: 'Ausritt öffnen',
  },
  summary: {
    title: 'Dein Ausritt',
    stopReason: {
      interruption:
        'Die Aufzeichnung wurde unterbrochen. Der Ausritt endet an der letzten Position.',
      durationLimit:
        'Die Aufzeichnung endete an der Grenze von 24 Stunden. Bis dahin ist alles da.',
      sampleLimit:
        'Die Aufzeichnung endete an der Grenze von 50.000 Punkten. Bis dahin ist alles da.',
    },
    save: 'Speichern',
    saved: 'Ausritt gespeichert',
    discard: 'Verwerfen',
    discardTitle: 'Ausritt verwerfen?',
    discardMessage:
      'Die Strecke von {{distance}} und {{minutes}} Bonusminuten gehen endgültig verloren.',
    discardConfirm: 'Ausritt verwerfen',
  },
  trim: {
    title: 'Ende kürzen',
    hint: 'Stoppen vergessen? Ziehe den Regler.',
    trimmed: 'Um {{duration}} gekürzt.',
    endsAt: 'Ende um {{time}}',
    slider: 'Ende des Ausritts',
    earlier: 'Eine Minute früher',
    later: 'Eine Minute später',
    toLastMovement: 'Letzte Bewegung: {{time}}',
    reset: 'Zurücksetzen',
  },
  bonus: {
    minutes_one: '{{count}} Bonusminute',
    minutes_other: '{{count}} Bonusminuten',
    earned: 'Jede Reitminute zählt.',
    tooShort: 'Den Bonus gibt es ab 15 Minuten in Bewegung. Diesmal waren es {{minutes}} min.',
    overlap: '{{minutes}} min überschneiden sich mit einem anderen Ausritt und zählen nur einmal.',
  },
  notes: {
    title: 'Notizen',
    placeholder: 'Boden, Wetter, woran ihr arbeiten wollt …',
    sheetTitle: 'Wie war der Ausritt?',
    add: 'Hinzufügen',
    edit: 'Bearbeiten',
    empty: 'Keine Notizen zu diesem Ausritt.',
  },
  detail: {
    speed: 'Tempo',
    speedChart: 'Tempo im Verlauf des Ausritts, bis zu {{speed}}',
    gaits: 'Gangarten',
    gaitsEstimate: 'Aus dem Tempo geschätzt',
    gait: { walk: 'Schritt', jog: 'Jog', lope: 'Lope' },
    localHint: 'Auf diesem Handy gespeichert. Wird übertragen, sobald du online bist.',
    trackOffline:
      'Für Tempo, Gangarten und GPX-Export dieses Ausritts brauchst du eine Verbindung.',
    trackFailed: 'Tempo, Gangarten und GPX-Export wurden nicht geladen. Tippe zum Wiederholen.',
    trackMissing: 'Dieser Ausritt hat keine genaue Strecke, daher fehlen Tempo und GPX-Export.',
    exportGpx: 'GPX exportieren',
    gpxName: 'Ausritt am {{date}}',
    delete: 'Ausritt löschen',
    deleteTitle: 'Ausritt löschen?',
    deleteMessage:
      'Die Strecke, die Notizen und {{minutes}} Bonusminuten werden endgültig entfernt.',
    deleted: 'Ausritt gelöscht',
    notFoundTitle: 'Diesen Ausritt gibt es nicht',
    notFoundMessage: 'Vielleicht wurde er auf einem anderen Handy gelöscht.',
    notFoundAction: 'Zu deinen Ausritten',
  },
  refusal: {
    title: 'Ausritt nicht angenommen',
    kept: 'Er bleibt auf diesem Handy und zählt noch nicht für deinen Bonus.',
    retry: 'Erneut senden',
    retryWithoutHorse: 'Ohne Pferd senden',
    reason: {
      invalidTrack: 'Die GPS-Strecke war nicht lesbar.',
      tooLong: 'Er ist länger als die Grenze von 24 Stunden.',
      tooManySamples: 'Er hat mehr als die Grenze von 50.000 GPS-Punkten.',
      endsInFuture:
        'Er endet über 24 Stunden in der Zukunft. Prüfe Datum und Uhrzeit deines Handys.',
      horseNotAllowed: 'Du bist für dieses Pferd nicht mehr als Besitzer oder Reiter eingetragen.',
      notRideOwner: 'Er gehört zu einem anderen Mitglied. Bitte wende dich an die Geschäftsstelle.',
      other:
        'Der Server des Verbands hat ihn abgelehnt. Bleibt es dabei, hilft die Geschäftsstelle.',
    },
  },
};
