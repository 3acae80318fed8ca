import { parseKotlin } from './parseKotlin';

const MODULE_HEADER = 'package app.example\nclass ExampleModule : Module() {\n';

test('qualifies the module class with its package', () => {
  expect(parseKotlin(MODULE_HEADER).moduleClass).toBe('app.example.ExampleModule');
});

test.each([
  ['Name("Example")', 'Name("Example")'],
  [
    'Function("getRoute") { routes.map { route: Route -> route } }',
    'Function("getRoute") of arity 0',
  ],
  ['Function("set") { values: Map<String, Int>, id: Int ->', 'Function("set") of arity 2'],
  ['AsyncFunction<Unit>("stop") { stop() }', 'AsyncFunction("stop") of arity 0'],
  ['AsyncFunction("read") Coroutine { uri: String ->', 'AsyncFunction("read") of arity 1'],
  ['AsyncFunction("read") { uri: String, promise: Promise ->', 'AsyncFunction("read") of arity 1'],
  ['const val STOP_EVENT = "onStop"\nEvents(STOP_EVENT)', 'Event "onStop"'],
  ['sendEvent("onStop")', 'Undeclared event "onStop"'],
])('parses %j', (source, expected) => {
  expect(parseKotlin(MODULE_HEADER + source).members).toEqual([expected]);
});

test.each([
  'data class Clip(\n@Field val b: List<Int> = emptyList(),\n@Field val a: Int = 0,\n) : Record',
  'class Clip : Record {\n    @Field\n    var b = 0\n\n    @Field var a = 0\n}',
  'enum class Kind(val value: String) : Enumerable {\nB("b"),\nA("a"),\n}',
  `${MODULE_HEADER}mapOf("b" to getValue(1), "a" to 2)`,
])('extracts the shape of %j', (source) => {
  expect(parseKotlin(source).shapes).toEqual(['{ a, b }']);
});

test('ignores comments', () => {
  expect(parseKotlin('// Function("unused") { }').members).toEqual([]);
});
