const TEXTS_BY_LANGUAGE = {
  en: { title: 'Back to your animals', message: 'Close this page. The app shows the result of your purchase.' },
  de: { title: 'Zurück zu deinen Tieren', message: 'Schließe diese Seite. Die App zeigt das Ergebnis deines Kaufs.' },
  fr: { title: 'Retour à vos animaux', message: 'Fermez cette page. L’app affiche le résultat de votre achat.' },
  es: { title: 'Vuelve con tus animales', message: 'Cierra esta página. La app muestra el resultado de tu compra.' },
  it: { title: 'Torna ai tuoi animali', message: 'Chiudi questa pagina. L’app mostra l’esito del tuo acquisto.' },
  pt: { title: 'De volta aos seus animais', message: 'Feche esta página. O app mostra o resultado da sua compra.' },
  nl: { title: 'Terug naar je dieren', message: 'Sluit deze pagina. De app toont het resultaat van je aankoop.' },
};

function isSupportedLanguage(language: string): language is keyof typeof TEXTS_BY_LANGUAGE {
  return Object.hasOwn(TEXTS_BY_LANGUAGE, language);
}

/** Renders the page that follows both a paid and a cancelled checkout, in the first supported of `languageTags`. */
export function renderReturnPage(languageTags: readonly string[]): string {
  const language = languageTags.map((tag) => tag.replace(/-.*/, '')).find(isSupportedLanguage) ?? 'en';
  const { title, message } = TEXTS_BY_LANGUAGE[language];
  return `<!doctype html>
<html lang="${language}">
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>Animal Pedigree Tracker</title>
  <style>
    body { margin: 30vh 24px 0; font: 17px/1.4 system-ui, sans-serif; text-align: center; background: #F6F4EF; color: #1B211D }
    h1 { font: 600 32px/1.2 Georgia, serif }
    @media (prefers-color-scheme: dark) { body { background: #111512; color: #EEF0EA } }
  </style>
  <h1>${title}</h1>
  <p>${message}</p>
</html>`;
}
