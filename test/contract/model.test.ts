import {LANGUAGES} from '../../domain/core/language';
import {replySchema} from '../../functions/src/assistant/assistantReply';
import {chatInstructions} from '../../functions/src/assistant/instructions';
import {chatCompletions} from '../../functions/src/gateways/model';
import {settingsUnderTest} from './underTest';

const settings = settingsUnderTest();

const ask = language =>
  chatCompletions(settings).ask({
    name: 'reply',
    instructions: chatInstructions(language),
    turns: [
      {role: 'user', text: 'Hola'},
      {role: 'assistant', text: 'Hola, ¿cómo estás?'},
      {role: 'user', text: 'Bien, gracias. ¿Cómo me preparo para una sesión?'},
    ],
    answer: replySchema,
    timeoutMs: settings.ASSISTANT_REPLY_WAIT_MS,
  });

test.each(LANGUAGES)(
  'a calm conversation under the %s instructions gets a reply in our schema, in time and unflagged',
  async language => {
    expect(await ask(language)).toEqual({
      crisisFlag: false,
      text: expect.stringMatching(/\w/),
    });
  },
);
