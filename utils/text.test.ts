import { initialsOf } from './text'

test.each([
  ['Asha Devi Rao', 'AR'],
  ['Manjunath (caretaker)', 'M'],
  ['Ravi Kumar - plumber', 'RK'],
  ['Ravi, night shift', 'R'],
  ['"Anna" Raju 2', 'AR'],
  ['(caretaker)', 'C'],
  ['Anne-Marie D’Souza 🔧', 'AD'],
  ['ಮಂಜು ಗೌಡ', 'ಮಗ'],
  ['204', '']
])('the initials of %s are "%s"', (name, initials) => expect(initialsOf(name)).toBe(initials))
