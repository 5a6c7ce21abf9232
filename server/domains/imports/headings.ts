import { sheetFields, type SheetField } from '@/contract/imports'
import { readTyped } from '@/contract/typed'

/** "Mobile No." becomes "mobile no", and "D.O.J" becomes "doj". */
export const plainWords = (text: string): string =>
  readTyped(text)
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .toLowerCase()
    .replace(/['’]s\b/g, '')
    .replace(/(?<=\b[a-z])\.(?=[a-z]\b)/g, '')
    .replace(/[^\p{L}\p{M}\d]+/gu, ' ')
    .trim()

const NUMBER = '( ?(no|nos|num|number|numbers))?'
const PERSON = '(tenant|resident|guest|student|inmate|occupant|member|customer|candidate|person)s?'
const PLACE = '(property|building|pg|hostel|branch)'
const exactly = (pattern: string): RegExp => RegExp(`^(${pattern})$`)
const having = (pattern: string): RegExp => RegExp(`(^| )(${pattern})( |$)`)

/** For each field, the surest heading comes first. */
const HEADINGS: Record<SheetField, RegExp[]> = {
  name: [
    exactly(`(${PERSON} )?(full )?names?|${PERSON}name|fullname|name of (the )?${PERSON}`),
    exactly(`(first|given) ?name|${PERSON}|naam|नाम|नाव|ಹೆಸರು|பெயர்|పేరు|പേര്|নাম|નામ`),
    having('name|नाम')
  ],
  surname: [exactly('(last|sur|family) ?name')],
  phone: [
    exactly(`(${PERSON} )?(mobile|mob|cell)( phone)?${NUMBER}( ?1)?`),
    exactly(`(${PERSON} )?(phone|ph|contact)${NUMBER}( ?1)?`),
    having('mobile|mob|cell|phone|ph|contact|whats ?app|tel|telephone'),
    having('मोबाइल|मोबाईल|फोन|फ़ोन|ಮೊಬೈಲ್|மொபைல்|தொலைபேசி|మొబైల్|ఫోన్|മൊബൈൽ|মোবাইল|મોબાઇલ')
  ],
  room: [
    exactly(`(room|rm|flat|unit)${NUMBER}|r ?no`),
    having('room|कमरा|रूम|खोली|ಕೊಠಡಿ|அறை|గది'),
    exactly(`(bed|door|house|apartment|apt)${NUMBER}`)
  ],
  startDate: [
    having('doj|join|joined|joining|(move|moved|moving|check|checked) ?in|admission'),
    having('start|starting|since'),
    exactly('(date )?from( date)?|(in|entry) date|date of entry')
  ],
  endDate: [
    having('dol|leaving|vacate|vacated|vacating|(move|moved|moving|check|checked) ?out|exit'),
    having('last day|end|ends|ending|until|till'),
    exactly('(date )?to( date)?|out date')
  ],
  property: [exactly(`${PLACE}( ?name)?|name of (the )?${PLACE}`)]
}

const ABOUT_SOMETHING_ELSE = having(
  '(father|mother|parent|guardian|owner|mate|friend)s?|husband|wife|spouse|emergency|alt|' +
    'alternate|alternative|reference|nominee|company|college|employer|office|bank|e ?mail|' +
    'rent|fee|fees|deposit|advance|amount|paid|due|type|sharing|status|address|पिता'
)

const OURS_ALL_THE_SAME = /^(rent start|room no|name father)/

/** Such as "Father's mobile" or "Room rent". */
export function isAboutSomethingElse(heading: string): boolean {
  const words = plainWords(heading)
  return ABOUT_SOMETHING_ELSE.test(words) && !OURS_ALL_THE_SAME.test(words)
}

/** The index of the column that holds each field. */
export type Columns = Partial<Record<SheetField, number>>

const RANKS = Math.max(...Object.values(HEADINGS).map((patterns) => patterns.length))

export function recogniseColumns(cells: string[]): Columns {
  const free = cells.map((cell) => (isAboutSomethingElse(cell) ? '' : plainWords(cell)))
  const columns: Columns = {}
  for (let rank = 0; rank < RANKS; rank++) {
    for (const field of sheetFields) {
      const index = free.findIndex((heading) => HEADINGS[field][rank]?.test(heading))
      if (index < 0 || field in columns) continue
      columns[field] = index
      free[index] = ''
    }
  }
  return columns
}

export const countHeadings = (cells: string[]): number =>
  Object.keys(recogniseColumns(cells)).length
