import { convertPetCommand } from '../../../src/formats/templates/convertPetCommand';

describe('convertPetCommand', () => {
  it.each([
    ['ping <host>', 'ping {{host}}'],
    ['curl <url=a?b=c>', 'curl {{url=a?b=c}}'],
    ['<file>.tar <file=out>.gz', '{{file=out}}.tar {{file=out}}.gz'],
    ['<level=|_info_||_debug_|>', '{{level=info}}'],
    ['rm <file name> <1>', 'rm {{file_name}} {{value1}}'],
    ["awk '<program={print $1}>'", "awk '{print $1}'"],
    ['cat <input>>out', 'cat {{input}}>out'],
  ])('converts %s', (command, expectedCode) => {
    expect(convertPetCommand(command).code).toBe(expectedCode);
  });

  it.each(['sort < in > out', 'sort <in >out', 'mysql < dump.sql 2>log', 'diff <(ls a) b>out', 'cat <<EOF>out'])(
    'keeps the redirections in %s',
    command => {
      expect(convertPetCommand(command).code).toBe(command);
    },
  );
});
