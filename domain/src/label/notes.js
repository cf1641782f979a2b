import { lineAfter, lineBefore, lineBelow } from './geometry.js';
import { capitalised } from './spelling.js';
import { isKnown, isNumber, isSeparator, splitWhere, withBoldGuesses } from './tokens.js';

const MAX_NOTES = 8;
const MAX_NOTE_WORDS = 4;
const ROW_REACH = 12;

const isFlavor = (token) => Boolean(token.note) && !token.cupQuality;
const isNamedFlavor = (token) => isFlavor(token) && Boolean(token.note.wheelId) && !token.adjective;
const isNoteWord = (token) => token.note || token.adjective || token.noteEnding || token.cupQuality;
const isOtherFact = (token) =>
  !isNoteWord(token) &&
  (isNumber(token) ||
    (isKnown(token) && !token.link && !token.town && token.caption !== 'notes' && !token.isGuess));
const isUnderOtherCaption = (token) => Boolean(token.field) && token.field !== 'notes';

const wordsOf = (line) =>
  line.values.filter(
    (token) => !isUnderOtherCaption(token) || (line.heading && token.note && !token.process),
  );

/** The share of a line's letters that belong to tasting notes. */
function noteShare(line) {
  const words = wordsOf(line).filter((token) => !token.link);
  const letters = (tokens) => tokens.reduce((sum, { key }) => sum + key.length, 0);
  return words.some(isFlavor) ? letters(words.filter(isNoteWord)) / letters(words) : 0;
}

const hasCue = (line) =>
  line.field === 'notes' || line.tokens.some((token) => token.caption === 'notes');

/** Three or more short items with nothing but notes and unknown words in them. */
function isPlainList(line) {
  const items = splitWhere(wordsOf(line), (token) => isSeparator(token.gap));
  return (
    !line.isProse &&
    items.length >= 3 &&
    items.every((item) => item.length <= 3 && !item.some(isOtherFact))
  );
}

function isNoteLine(line) {
  const flavors = wordsOf(line).filter(isFlavor).length;
  if (line.field === 'notes') return line.values.length > 0;
  return (
    noteShare(line) >= 0.5 ||
    flavors >= 3 ||
    (flavors >= 1 && hasCue(line)) ||
    (flavors === 2 && noteShare(line) > 0.3) ||
    (flavors >= 1 && isPlainList(line))
  );
}

const isAlike = (line, other) => Math.abs(Math.log(line.size / other.size)) < 0.45;
const endsOpen = ({ text, tokens }) => /[,&+/|]$/.test(text) || tokens.at(-1).link;

/** Whether a line without enough known notes still goes on with the list above it. */
function continues(line, above, lines) {
  if (isUnderOtherCaption(line) || !isAlike(line, above)) return false;
  if (noteShare(line) > 0)
    return (
      line.isProse || above.isProse || line.tokens.length > 4 || !line.tokens.some(isOtherFact)
    );
  if (line.tokens.some(isOtherFact) || line.isProse) return false;
  if (line.tokens.every((token) => token.noteEnding)) return true;
  if (
    line.tokens.length > 1 &&
    line.tokens.some((token) => token.cupQuality) &&
    line.tokens.some((token) => token.adjective)
  )
    return true;
  const below = lineBelow(line, lines, 0.8);
  const isBetweenNotes = below && isNoteLine(below) && line.tokens.length <= 3;
  return (endsOpen(above) || isBetweenNotes) && !line.tokens.every((token) => token.cupQuality);
}

/** Runs of neighbouring lines that list notes. */
function groupsOf(lines) {
  const groups = [];
  const isTaken = (line) => groups.some((group) => group.includes(line));
  const noteLines = lines.filter(isNoteLine);
  // A row starts at its left, which may lie a little lower than the rest.
  const rowStarts = noteLines.filter((line) => !lineBefore(line, noteLines, ROW_REACH));
  for (const first of [...rowStarts, ...noteLines]) {
    if (isTaken(first)) continue;
    const group = [first];
    groups.push(group);
    for (const line of group) {
      const [beside, under] = [lineAfter(line, lines, ROW_REACH), lineBelow(line, lines, 2.2)];
      for (const next of [beside, under]) {
        // A second heading starts another list, but "notes of" may come anywhere in a sentence.
        if (
          !next ||
          isTaken(next) ||
          (next.caption && (next.caption !== 'notes' || /^\p{Lu}/u.test(next.text)))
        )
          continue;
        const isClose = next === lineBelow(line, lines, 1);
        if ((isNoteLine(next) && isAlike(line, next)) || (isClose && continues(next, line, lines)))
          group.push(next);
      }
    }
  }
  return groups;
}

/** The group's tokens in one row. A line break parts two notes unless a note wraps over it. */
function tokensAcross(group) {
  const isPunctuated = group.some(
    (line) =>
      wordsOf(line)
        .slice(1)
        .some(({ gap }) => isSeparator(gap)) || endsOpen(line),
  );
  return group.flatMap((line, at) => {
    const [first, ...rest] = line.isProse
      ? wordsOf(line)
      : withBoldGuesses(wordsOf(line), line, 'note');
    if (!first) return [];
    const above = group[at - 1];
    const last = above?.tokens.at(-1);
    const isUnfinished =
      last &&
      ((!last.note && isFlavor(first)) ||
        (last.adjective && isFlavor(first)) ||
        first.noteEnding ||
        (first.cupQuality && last.adjective));
    const wraps =
      above &&
      !endsOpen(above) &&
      (isPunctuated
        ? isUnfinished
        : (last.adjective && !last.note) || (first.noteEnding && !first.note));
    return [{ ...first, gap: wraps ? ' ' : ',' }, ...rest];
  });
}

/** Without punctuation, a second flavour starts a new note: "Peach Brown Sugar", not "Peach Jam". */
function startsNote(token, note) {
  if (note.at(-1).link) return false;
  if (token.noteEnding || token.cupQuality) return note.some((word) => word.cupQuality);
  const isComplete = note.some((word) => (isFlavor(word) && !word.adjective) || word.cupQuality);
  return isComplete && Boolean(token.note || token.adjective);
}

function notesInList(tokens) {
  const isBreak = (token) =>
    (token.link && !/^(of|de|du)$/.test(token.key)) || token.caption === 'notes';
  const items = splitWhere(
    tokens,
    (token, item) => isSeparator(token.gap) || isBreak(token) || isBreak(item.at(-1)),
  ).filter((item) => !isBreak(item[0]));
  const isPunctuated = items.length >= 3;
  return items
    .flatMap((item) =>
      isPunctuated && item.length <= 2 && item.every((word) => word.size !== 2)
        ? [item]
        : splitWhere(item, startsNote),
    )
    .map((note) =>
      note.length > MAX_NOTE_WORDS || note.some(isOtherFact) ? note.filter(isNoteWord) : note,
    )
    .filter(
      (note) =>
        note.some(isFlavor) ||
        (note.length > 1 && note.some(isNoteWord)) ||
        (note.length > 0 && note.every((word) => !isKnown(word) && word.key.length > 3)),
    );
}

function notesInProse(tokens) {
  const runs = splitWhere(
    tokens,
    (token, run) =>
      isSeparator(token.gap) ||
      !isNoteWord(token) ||
      !isNoteWord(run.at(-1)) ||
      startsNote(token, run),
  );
  const notes = runs.filter((run) => run.some((token) => isFlavor(token) && !token.isGuess));
  // Sentences praise a coffee as "rich" and "smooth" around the notes that they name.
  const named = notes.filter((note) => note.some(isNamedFlavor));
  return named.length >= 2 ? named : notes;
}

const spell = (note) =>
  capitalised(
    note
      .map((token) =>
        (token.note || (token.isGuess && isNoteWord(token))
          ? token.spelling
          : token.text
        ).toLowerCase(),
      )
      .join(' ')
      .replace(/(?<=\p{Script=Han}) /gu, ''),
  );

function readGroup(group) {
  const tokens = tokensAcross(group);
  const isSentence =
    group.some((line) => line.isProse) ||
    tokens.filter((token) => !isNoteWord(token) && !token.link).length >
      (tokens.length > 14 ? 0.2 : 0.45) * tokens.length + 1;
  const notes = isSentence ? notesInProse(tokens) : notesInList(tokens);
  const known = notes.filter((note) => note.some(isFlavor));
  const isCued = group.some(hasCue);
  return {
    lines: group,
    notes,
    isSentence,
    isCued,
    knownCount: known.length,
    score:
      Math.min(known.length - 0.4 * known.filter((note) => !note.some(isNamedFlavor)).length, 4) *
        (isSentence ? 0.6 : 1) +
      (isCued ? 1.5 : 0) +
      0.1 * known.filter((note) => note.some((token) => token.note?.isEnglish)).length,
  };
}

/** The label's list of tasting notes, in the label's own words. One flavour alone may be a name. */
export function findNotes(lines) {
  const [best] = groupsOf(lines)
    .map(readGroup)
    .filter(
      ({ notes, knownCount, isCued, isSentence, lines: on }) =>
        (knownCount > 0 && on.some(isPlainList)) ||
        (isCued && (knownCount > 0 || (!isSentence && notes.length > 1))) ||
        knownCount >= 2,
    )
    .sort((a, b) => b.score - a.score);
  if (!best) return null;
  const isSure =
    !best.isSentence &&
    best.knownCount === best.notes.length &&
    best.lines.every((line) => line.confidence > 0.9);
  return {
    value: [...new Set(best.notes.map(spell))].slice(0, MAX_NOTES),
    confidence: isSure ? 0.9 : 0.65,
    lines: best.lines,
  };
}
