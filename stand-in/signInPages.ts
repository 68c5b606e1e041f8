const WORDING = {
  en: {
    title: 'Demo sign-in',
    intro: 'This page stands in for the sport’s own. It needs no password, and its accounts open only the demo.',
    paid: 'Sign in as a subscriber',
    free: 'Sign in with a free account',
    short: (seconds: number) => `Sign in as a subscriber for ${seconds} s`,
    done: 'Signed in',
    paste: 'If this page stays open, copy this cookie and paste it into the app.',
  },
  fr: {
    title: 'Connexion de démonstration',
    intro: 'Cette page remplace celle du site officiel. Elle ne demande aucun mot de passe et n’ouvre que la démo.',
    paid: 'Se connecter en tant qu’abonné',
    free: 'Se connecter avec un compte gratuit',
    short: (seconds: number) => `Se connecter en tant qu’abonné pour ${seconds}\u00a0s`,
    done: 'Connexion réussie',
    paste: 'Si cette page reste ouverte, copiez ce cookie et collez-le dans l’application.',
  },
};
type Language = keyof typeof WORDING;

const STYLE = `
  body { margin: 0; background: #081d2c; color: #f9fafb; font: 16px/1.5 system-ui, sans-serif }
  main { max-width: 24rem; margin: 0 auto; padding: 32px 20px }
  h1 { font-size: 24px; line-height: 1.25 }
  p, label { color: #d1d5db }
  button, textarea { box-sizing: border-box; width: 100%; margin-top: 12px; padding: 12px; border-radius: 8px;
    border: 1px solid #6ab0ff; background: #0f2a3f; color: inherit; font: inherit }
  button { font-weight: 600; cursor: pointer }
  button:first-child { background: #6ab0ff; color: #081d2c }
  button:active { opacity: 0.7 }
  textarea { font: 12px monospace }`;

const page = (language: Language, title: string, body: string): string => `<!doctype html>
<html lang="${language}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title}</title>
<style>${STYLE}</style>
<main><h1>${title}</h1>${body}</main>
</html>`;

export function choicePage(language: Language, lifetimeS: number, returnTo: string | undefined): string {
  const words = WORDING[language];
  const button = (account: string, label: string): string => {
    // The query's own encoding leaves nothing that could end the attribute.
    const query = new URLSearchParams({ account, lifetimeS: `${lifetimeS}`, lang: language });
    if (returnTo) query.set('redirect_uri', returnTo);
    return `<button data-testid="sign-in-${account}" formaction="?${query}">${label}</button>`;
  };
  const buttons = button('paid', words.paid) + button('free', words.free) + button('short', words.short(lifetimeS));
  return page(language, words.title, `<p>${words.intro}</p><form method="post">${buttons}</form>`);
}

export function signedInPage(language: Language, cookie: string): string {
  const words = WORDING[language];
  const field = `<textarea data-testid="sign-in-cookie" rows="12" readonly>${cookie}</textarea>`;
  return page(language, words.done, `<label>${words.paste}${field}</label>`);
}
