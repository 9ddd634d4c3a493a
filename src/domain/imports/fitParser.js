// The FIT library, loaded late. A dynamic import of the package itself would ship its encoder too.
export { default } from 'fit-file-parser';
