export const ValueChange = ({ from, to }: { from: string; to: string }) => (
  <>
    {from && <del className="block text-soft">{from}</del>}
    <ins className="block no-underline">{to || '–'}</ins>
  </>
);
