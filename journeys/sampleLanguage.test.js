import { journey } from './support/journey.js';

journey(
  'choosing Español in the sample translates its schools and keeps what was saved',
  { email: null },
  async ({ app }) => {
    const press = async (...names) => {
      for (const name of names) await app.press(name);
    };
    await press('Try sample family', 'Presets', 'New preset');
    await app.type('Name', 'Grandma');
    await app.choose(/^Walker/);
    await press('Save preset');
    await app.has('button', /^Grandma/);
    await press('Back', /^Change .*Ana/);
    await app.choose(/^Car line/);
    await app.type(/^Car number/, 'AB12');
    await press(/^Review/, /^Confirm/, 'Done', 'Settings', /^Language/);
    await app.choose('Español');
    await press('Atrás', 'Atrás');

    for (const text of [/^Fila de autos$/, 'AB12', /^Autobús 12$/]) await app.sees(text);
    await app.doesNotSee(/Car line|Bus \d/);
    await press(/^Cambiar .*Theo/, /plantilla/i, /^Grandma/, /^Revisar/, /^Confirmar/, 'Listo');
    await app.sees(/^A pie, puerta norte$/);
  },
);
