import DetailList from './detail_list.js';

export default function UnimportedFiles({ errors, skippedPaths }) {
    return (
        <>
            <DetailList
                title="Could not be read"
                items={errors}
                describeItem={({ name, message }) => ({ name, lines: [message] })}
            />
            <DetailList
                title="Files that are not notes"
                items={skippedPaths}
                describeItem={(name) => ({ name })}
            />
        </>
    );
}
