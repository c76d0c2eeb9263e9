/** A line of a command's result, on standard output. */
export const say = line => process.stdout.write(`${line}\n`);

/** A line of progress or a failure, on standard error. */
export const remark = line => process.stderr.write(`${line}\n`);
